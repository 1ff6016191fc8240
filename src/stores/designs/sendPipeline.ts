import { isCommandFailure } from '../../domain/commandResult';
import type { Output } from '../../domain/designs/cachedImage';
import { formatDeviceFileName } from '../../domain/designs/deviceFileName';
import { CANCELLED_SEND, type SendFailure, type SendResult } from '../../domain/designs/sendState';
import { getOwnerId, type SentFile } from '../../domain/designs/sentFile';
import { SourceImageError } from '../../rendering/errors';
import type { FileCollector } from '../../services/designs/fileCollector';
import type { DesignLibrary } from './designLibrary';
import type { FileDelivery } from './fileDelivery';
import type { OutputCache } from './outputCache';
import type { SendJob } from './sendJob';
import type { SentFileStore } from './sentFileStore';

/** The part of the progress bar that rendering fills, unless the output is cached. */
const RENDER_SHARE = 0.4;

export interface SendPipelineParts {
  collector: FileCollector;
  delivery: FileDelivery;
  library: DesignLibrary;
  outputCache: OutputCache;
  sentFiles: SentFileStore;
}

/** Renders, uploads and shows, skipping what is cached or already on the device. Never rejects. */
export type SendPipeline = (job: SendJob) => Promise<SendResult>;

function describeFile({ request, content }: SendJob, output: Output): SentFile {
  return {
    deviceFileName: formatDeviceFileName(content.name, output),
    sizeBytes: output.sizeBytes,
    ownerId: output.ownerId,
    contentId: request.contentId,
    name: content.name,
    untilText: request.untilText ?? null,
    revision: content.revision,
    isOwnUpload: true,
  };
}

function createFailedResult(failure: SendFailure): SendResult {
  return { status: 'failed', failure };
}

export function createSendPipeline(parts: SendPipelineParts): SendPipeline {
  const { collector, delivery, library, outputCache, sentFiles } = parts;

  async function showOutput(job: SendJob, output: Output, file: SentFile): Promise<SendResult> {
    const { deviceId, signal } = job;
    if (signal.aborted) {
      return CANCELLED_SEND;
    }
    job.reportProgress('showing');
    const shown = await delivery.showFile(job, file.deviceFileName);
    if (isCommandFailure(shown.file)) {
      return createFailedResult({ type: 'command', failure: shown.file });
    }

    // A newer send may be about to show one of the previous revisions.
    if (!signal.aborted) {
      void sentFiles.deletePreviousRevisions(deviceId, file);
      void outputCache.dropOtherRevisions(deviceId, output).then(collector.requestCollection);
    }
    const [ledFailure] = await Promise.all([
      shown.ledFailure,
      sentFiles.recordFile(deviceId, file),
      library.markApplied(file.contentId),
    ]);
    return ledFailure === null
      ? { status: 'shown', name: file.name, reductions: output.reductions }
      : createFailedResult({ type: 'ledRestore', failure: ledFailure });
  }

  async function runJob(job: SendJob): Promise<SendResult> {
    const { deviceId, request, content, signal } = job;
    let renderShare = 0;
    const [output] = await Promise.all([
      outputCache.getOutput(deviceId, getOwnerId(request), content, {
        signal,
        onProgress(fraction) {
          renderShare = RENDER_SHARE;
          job.reportProgress('rendering', fraction * renderShare);
        },
      }),
      sentFiles.loadFiles(deviceId),
    ]);
    const file = describeFile(job, output);

    const deviceFileName = sentFiles.findDeviceFileName(deviceId, output);
    if (deviceFileName !== null) {
      const result = await showOutput(job, output, { ...file, deviceFileName, isOwnUpload: false });
      const needsUpload =
        result.status === 'failed' &&
        result.failure.type === 'command' &&
        (await delivery.isFileMissing(deviceId, deviceFileName, result.failure.failure));
      if (!needsUpload) {
        return result;
      }
    }
    if (signal.aborted) {
      return CANCELLED_SEND;
    }

    const reportUpload = (fraction: number): void =>
      job.reportProgress('uploading', renderShare + fraction * (1 - renderShare));
    reportUpload(0);
    const failure = await delivery.uploadOutput(job, output, file, reportUpload);
    return failure === null ? showOutput(job, output, file) : createFailedResult(failure);
  }

  return async job => {
    try {
      return await collector.protectFiles(() => runJob(job));
    } catch (error) {
      const type = error instanceof SourceImageError ? 'sourceImage' : 'phoneStorage';
      return job.signal.aborted ? CANCELLED_SEND : createFailedResult({ type });
    } finally {
      collector.requestCollection();
    }
  };
}
