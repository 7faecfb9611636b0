import { dismissBrowser, openBrowserAsync } from 'expo-web-browser';
import { showToast } from '@/shared/components/feedback/show-toast';
import { currentLanguage } from '@/shared/i18n';
import { colors } from '@/shared/theme';

const noBrowser = {
  en: 'We could not open the page. Check that this phone has a browser',
  pt: 'Não foi possível abrir a página. Confirma que o telemóvel tem um navegador',
};

/** Only iOS keeps the promise pending while the page shows, and only there can the app close it. */
let isShowing = false;

/** Opens the provider's card or onboarding page. Coming back from it proves nothing. */
export function openBankPage(url: string): void {
  isShowing = true;
  openBrowserAsync(url, { toolbarColor: colors.page, controlsColor: colors.lime })
    .catch(() => showToast('error', noBrowser[currentLanguage()]))
    .finally(() => (isShowing = false));
}

export function closeBankPage(): void {
  if (isShowing) void dismissBrowser();
}
