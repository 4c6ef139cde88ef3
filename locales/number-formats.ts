export const NUMBER_FORMATS = {
  en: new Intl.NumberFormat("en", { maximumFractionDigits: 1 }),
  nl: new Intl.NumberFormat("nl", { maximumFractionDigits: 1 }),
};
