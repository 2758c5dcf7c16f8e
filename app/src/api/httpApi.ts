import { requestOf } from '@talaan/core/api/endpoint';
import { errorReply } from '@talaan/core/api/errors';
import { fileOf } from '@talaan/core/api/files';
import { UNATTENDED_HEADER } from '@talaan/core/notifications/api';
import axios, { type AxiosRequestConfig } from 'axios';

import { ApiError, TIMEOUT_MS, type Api } from './api';

// A file takes longer to make, to carry and to import than a screen's data.
const unhurried: AxiosRequestConfig = { timeout: 20 * TIMEOUT_MS };

const asFile: AxiosRequestConfig = {
  ...unhurried,
  responseType: 'arraybuffer',
  transformResponse: (content: ArrayBuffer, { 'content-disposition': disposition }) =>
    disposition ? fileOf(disposition, content) : JSON.parse(new TextDecoder().decode(content)),
};

export function httpApi(baseURL: string): Api {
  const http = axios.create({ baseURL, timeout: TIMEOUT_MS, validateStatus: null });

  return {
    address: baseURL,

    async send(endpoint, sent, { language, token, cached, unattended }) {
      const { method, url, body } = requestOf(endpoint, sent);
      const headers = {
        'Accept-Language': language,
        Authorization: token && `Bearer ${token}`,
        'If-None-Match': cached?.etag,
        ...(unattended && { [UNATTENDED_HEADER]: '1' }),
      };
      const response = await http
        .request({
          method,
          url,
          data: body,
          headers,
          ...(endpoint.upload && unhurried),
          ...(endpoint.file && asFile),
        })
        .catch(() => null);

      if (response?.status === 304 && cached) return cached;
      if (response?.status === 200 && typeof response.data === 'object') {
        return { reply: response.data, etag: response.headers.etag };
      }
      const refusal = errorReply.safeParse(response?.data).data;
      if (response && refusal) throw new ApiError(response.status, refusal);
      if (response && response.status >= 500) throw ApiError.of(response.status, 'unavailable', language);
      // Any other answer isn't Talaan's: a Wi-Fi sign-in page, say.
      throw ApiError.of(0, 'noConnection', language);
    },
  };
}
