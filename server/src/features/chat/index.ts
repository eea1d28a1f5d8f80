import type { Feature, Services } from '../../feature';

export type Chat = Feature;

export function createChat(parts: Services): Chat {
  void parts;
  return {};
}
