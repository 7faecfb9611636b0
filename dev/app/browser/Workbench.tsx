import type { ReactElement } from 'react';

const WIDEST_PHONE = 600;

const consoleAddress = process.env.EXPO_PUBLIC_DEV_CONSOLE_URL ?? 'http://localhost:3001';

export function isWideWindow(): boolean {
  return window.innerWidth > WIDEST_PHONE;
}

/** The app beside the dev console. A frame gives the app a window of a phone's size. */
export function Workbench(): ReactElement {
  const panel = 'h-full max-h-[846px] rounded-3xl border border-solid border-raised bg-page';
  return (
    <main className="flex flex-1 items-center justify-center gap-6 bg-page p-4">
      <iframe
        title="Reforço"
        src={window.location.href}
        className={`${panel} w-[392px] shrink-0`}
      />
      <iframe
        title="Dev console"
        src={consoleAddress}
        allow="clipboard-write"
        className={`${panel} hidden min-w-0 max-w-4xl flex-1 md:block`}
      />
    </main>
  );
}
