import protobuf from 'protobufjs';
import { LiveMessageError } from './message';
import { decodeHeader, type WireHeader } from './wire';

// A tag is a field's number and, in its lowest three bits, its wire type.
const HEADER_TAG = (1 << 3) | 2;
const ENTITY_TAG = (2 << 3) | 2;

const MOST_ENTITIES = 200_000;
const NOT_A_MESSAGE = 'It sent something other than a GTFS-Realtime message.';

interface MessageParts {
  header: WireHeader;
  entities: Uint8Array[];
}

/**
 * Cuts a FeedMessage into its entities without decoding them. Decoded all at once, a message can
 * take fifty times its size, and a thread that runs out of memory can end the whole process.
 */
export function splitMessage(bytes: Uint8Array): MessageParts {
  if (bytes.length === 0) throw new LiveMessageError('It sent an empty answer.');

  const reader = protobuf.Reader.create(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
  const entities: Uint8Array[] = [];
  let header: WireHeader | undefined;

  try {
    while (reader.pos < reader.len && entities.length <= MOST_ENTITIES) {
      const tag = reader.uint32();
      if (tag === HEADER_TAG) header = decodeHeader(reader.bytes());
      else if (tag === ENTITY_TAG) entities.push(reader.bytes());
      else reader.skipType(tag & 7);
    }
  } catch (cause) {
    throw new LiveMessageError(NOT_A_MESSAGE, { cause });
  }

  if (entities.length > MOST_ENTITIES)
    throw new LiveMessageError(`It sent more than ${MOST_ENTITIES} entities.`);
  if (!header) throw new LiveMessageError(NOT_A_MESSAGE);
  return { header, entities };
}
