import { buf as updateCrc32 } from 'crc-32';
import { Inflate, strFromU8 } from 'fflate';
import { AppError } from '../../domain/errors';
import type { Steps } from '../../domain/tasks/task';

const END_RECORD_SIGNATURE = 0x06054b50;
const ENTRY_SIGNATURE = 0x02014b50;
/** Stands in a 32-bit field whose value is in a Zip64 record. */
const ZIP64_MARK = 0xffffffff;
const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
/** Deflate expands at most 1,032 times, which bounds the output of one step. */
const DEFLATED_STEP_BYTES = 512;
const STORED_STEP_BYTES = 256 * 1024;

export interface PackedEntry {
  path: string;
  method: number;
  isEncrypted: boolean;
  crc32: number;
  /** The unpacked size that the archive declares. */
  sizeBytes: number;
  data: Uint8Array;
}

export function isZip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b;
}

/** Reads the central directory, because fflate neither checks nor reports an entry's CRC. */
export function listPackedEntries(bytes: Uint8Array): PackedEntry[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const readUint16 = (offset: number) => view.getUint16(offset, true);
  // An overlay is far below 4 GB, so this also serves for 64-bit fields.
  const readUint32 = (offset: number) => view.getUint32(offset, true);
  let endOffset = bytes.length - 22;
  while (readUint32(endOffset) !== END_RECORD_SIGNATURE) {
    // Only a comment of at most 65,535 bytes can follow the record.
    if (bytes.length - --endOffset > 0xffff + 22) {
      throw new AppError('overlayDamaged', 'The archive has no end record');
    }
  }
  let offset = readUint32(endOffset + 16);
  if (offset === ZIP64_MARK) {
    offset = readUint32(readUint32(endOffset - 12) + 48);
  }
  const entries: PackedEntry[] = [];
  while (readUint32(offset) === ENTRY_SIGNATURE) {
    const extraOffset = offset + 46 + readUint16(offset + 28);
    let zip64Count = 0;
    const readField = (fieldOffset: number) => {
      if (readUint32(offset + fieldOffset) !== ZIP64_MARK) {
        return readUint32(offset + fieldOffset);
      }
      let blockOffset = extraOffset;
      while (readUint16(blockOffset) !== 1) {
        blockOffset += 4 + readUint16(blockOffset + 2);
      }
      return readUint32(blockOffset + 4 + 8 * zip64Count++);
    };
    const sizeBytes = readField(24);
    const packedBytes = readField(20);
    const header = readField(42);
    const start =
      header + 30 + readUint16(header + 26) + readUint16(header + 28);
    entries.push({
      // Names are only compared, so Latin-1 serves for every encoding.
      path: strFromU8(bytes.subarray(offset + 46, extraOffset), true),
      method: readUint16(offset + 10),
      isEncrypted: readUint16(offset + 8) % 2 === 1,
      crc32: view.getInt32(offset + 16, true),
      sizeBytes,
      data: bytes.subarray(start, start + packedBytes),
    });
    offset = extraOffset + readUint16(offset + 30) + readUint16(offset + 32);
  }
  if (![entries.length, 0xffff].includes(readUint16(endOffset + 10))) {
    throw new AppError('overlayDamaged', 'The central directory is incomplete');
  }
  return entries;
}

/** Stops as soon as entry exceeds its declared size, and rejects a wrong CRC. */
export function* unpackEntry(entry: PackedEntry): Steps<Uint8Array> {
  const { method, data, sizeBytes } = entry;
  if (entry.isEncrypted || ![STORED_METHOD, DEFLATE_METHOD].includes(method)) {
    throw new AppError(
      'overlayLocked',
      `An entry is encrypted or has compression method ${method}`,
    );
  }
  const output = new Uint8Array(sizeBytes);
  let length = 0;
  let crc32 = 0;

  function appendChunk(chunk: Uint8Array) {
    // Throws a RangeError past the end of output.
    output.set(chunk, length);
    length += chunk.length;
    crc32 = updateCrc32(chunk, crc32);
  }

  const inflater = method === DEFLATE_METHOD ? new Inflate(appendChunk) : null;
  const stepBytes = inflater ? DEFLATED_STEP_BYTES : STORED_STEP_BYTES;
  for (let offset = 0; offset < data.length; offset += stepBytes) {
    const chunk = data.subarray(offset, offset + stepBytes);
    if (inflater) {
      inflater.push(chunk, offset + stepBytes >= data.length);
    } else {
      appendChunk(chunk);
    }
    yield offset / data.length;
  }
  if (length !== sizeBytes || crc32 !== entry.crc32) {
    throw new AppError('overlayDamaged', 'An entry has a wrong size or CRC');
  }
  return output;
}
