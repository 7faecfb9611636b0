import type { Credential } from '@reforco/contract';
import { type ComponentType, createContext, type ReactNode, use } from 'react';
import type { MapSurfaceProps } from './map-surface';
import type { Notifier } from './notifier';

export interface TokenStore {
  read(): Promise<Credential | null>;
  write(credential: Credential): Promise<void>;
  clear(): Promise<void>;
}

export interface DatePickerProps {
  mode: 'date' | 'time';
  label: string;
  /** `2027-03-28` or `21:00`, in no time zone; empty until one is chosen. */
  value: string;
  /** The first and last day on offer. */
  min?: string;
  max?: string;
  onChange: (value: string) => void;
  /** The field as it looks while closed. The picker makes it pressable. */
  children: ReactNode;
}

export interface DownloadedFile {
  name: string;
  mediaType: string;
  content: ArrayBuffer;
}

export interface SharedLink {
  url: string;
  message: string;
}

export interface Destination {
  name: string;
  lat: number;
  lng: number;
}

/** What the app needs of the device. The entry point hands them in. */
export interface Adapters {
  tokenStore: TokenStore;
  notifier: Notifier;
  DatePicker: ComponentType<DatePickerProps>;
  /** Null in a build that cannot show a map. */
  MapSurface: ComponentType<MapSurfaceProps> | null;
  /** A file on the device, as a part of a multipart form. */
  fileToUpload: (uri: string, mediaType: string) => Promise<Blob>;
  saveFile: (file: DownloadedFile) => Promise<void>;
  shareLink: (link: SharedLink) => Promise<void>;
  openInMaps: (destination: Destination) => Promise<void>;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error('useAdapters was called outside the app');
  return adapters;
}
