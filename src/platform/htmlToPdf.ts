export type HtmlToPdf = object;

export const expoHtmlToPdf: HtmlToPdf = {};
