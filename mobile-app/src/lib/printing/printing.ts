import { feedOf, renderHtml } from '@divit/domain/papers/html/renderHtml';
import type { Orientation } from '@divit/domain/papers/layout/metrics';
import type { Paper } from '@divit/domain/papers/paper';
import { asciiFileName } from '@divit/domain/text/fileNames';
import type { ComponentType } from 'react';

export type OutgoingFile = { name: string; mimeType: string; contents: string | Uint8Array };

export type PrintJob = { html: string; fileName: string; orientation: Orientation };

export type PaperViewProps = {
  html: string;
  /** The page's own width in CSS pixels, which is fitted to the view's. */
  width: number;
  label: string;
};

/** A cancel is never an error. */
export type PaperServices = {
  /** Makes a PDF and opens the print sheet. */
  printPaper: (job: PrintJob) => Promise<void>;
  /** Makes a PDF and opens the share sheet. */
  sharePaper: (job: PrintJob) => Promise<void>;
  /** Opens the share sheet for a file that the app has made. */
  shareFile: (file: OutgoingFile) => Promise<void>;
  PaperView: ComponentType<PaperViewProps>;
};

export function printJobOf(paper: Paper): PrintJob {
  return {
    html: renderHtml(paper, { oneFeed: true }),
    fileName: asciiFileName(paper.name, 'pdf'),
    orientation: feedOf(paper),
  };
}
