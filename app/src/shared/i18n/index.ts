export { defineStrings } from './define-strings';
export { currentLanguage, phoneLanguage, showLanguage, useLanguage } from './i18n';
