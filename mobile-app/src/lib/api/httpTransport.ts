import axios from 'axios';
import type { ServerCall, Transport } from './transport';

const READ_TIMEOUT_MS = 10_000;
const WRITE_TIMEOUT_MS = 30_000;
const FILE_TIMEOUT_MS = 120_000;

function formDataOf({ file, fields }: NonNullable<ServerCall['upload']>): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', file.part as Blob);
  return form;
}

function timeoutOf({ method, upload, download }: ServerCall): number {
  if (upload || download) return FILE_TIMEOUT_MS;
  return method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS;
}

export function httpTransport(serverUrl: string): Transport {
  const http = axios.create({ baseURL: `${serverUrl}/api`, validateStatus: () => true });

  return async (call) => {
    const { status, data, headers } = await http.request({
      method: call.method,
      url: call.path,
      params: call.query,
      // React Native's form data is not recognised on Android without this header.
      headers: { ...call.headers, ...(call.upload && { 'content-type': 'multipart/form-data' }) },
      data: call.upload ? formDataOf(call.upload) : call.body,
      responseType: call.download ? 'arraybuffer' : 'json',
      timeout: timeoutOf(call),
    });
    if (!call.download) return { status, headers, body: data };
    const body = status < 400 ? new Uint8Array(data) : JSON.parse(new TextDecoder().decode(data));
    return { status, headers, body };
  };
}
