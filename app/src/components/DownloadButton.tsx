import { may } from '@talaan/core/accounts/permissions';
import type { Sent } from '@talaan/core/api/endpoint';
import type { FileEndpoint } from '@talaan/core/api/files';
import type { ComponentProps } from 'react';

import { useMe } from '../hooks/useSession';
import { useDownload } from '../platform/useDownload';
import { Button } from './Button';

const icons = { pdf: 'file-pdf', xlsx: 'file-excel' };

interface Props<E extends FileEndpoint> extends Omit<
  ComponentProps<typeof Button>,
  'onPress' | 'icon' | 'kind'
> {
  endpoint: E;
  sent: Sent<E>;
}

/** Shows only to those who have the endpoint's permission. */
export function DownloadButton<E extends FileEndpoint>({ endpoint, sent, ...button }: Props<E>) {
  const download = useDownload();
  const { roles } = useMe();
  if (endpoint.needs !== 'nothing' && !may(roles, endpoint.needs)) return null;
  return (
    <Button kind="plain" {...button} icon={icons[endpoint.file]} onPress={() => download(endpoint, sent)} />
  );
}
