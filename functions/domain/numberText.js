// Korean and English group digits alike.
const numberFormat = new Intl.NumberFormat("en-US");

export const formatNumber = (value) => numberFormat.format(value);

export const formatKrw = (amountKrw) => `₩${formatNumber(amountKrw)}`;
