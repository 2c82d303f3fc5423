import type { Printer } from '../../ports/printer';

const FRAME_ID = 'print-frame';

/** The frame stays until the next print, because mobile browsers render it after `print` returns. */
function loadPrintFrame(html: string): Promise<HTMLIFrameElement> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  Object.assign(frame, { id: FRAME_ID, title: 'Report', ariaHidden: 'true', tabIndex: -1 });
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.srcdoc = html;
  return new Promise((resolve) => {
    frame.onload = () => resolve(frame);
    document.body.append(frame);
  });
}

export function createWebPrinter(): Printer {
  return {
    async exportPdf({ html, fileName }) {
      const frame = await loadPrintFrame(html);
      // Browsers name the PDF after the top-level document's title.
      const pageTitle = document.title;
      document.title = fileName.replace(/\.pdf$/i, '');
      frame.contentWindow?.print();
      document.title = pageTitle;
    },
  };
}
