export interface Printer {
  /**
   * Turns a self-contained HTML document into a PDF for the user: through the share sheet on
   * phones, through the print dialog in browsers.
   */
  exportPdf(document: { html: string; fileName: string }): Promise<void>;
}
