import { fromByteArray } from 'base64-js';

export async function fetchBlob(url: string): Promise<Blob> {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}.`);
  }
  return response.blob();
}

export async function encodeBlob(blob: Blob): Promise<string> {
  return fromByteArray(new Uint8Array(await blob.arrayBuffer()));
}
