import { describe, expect, it } from 'vitest';
import { findFileLimitError, getFileKind } from '../files.js';

describe('getFileKind', () => {
  it.each([
    ['image/heic', 'image'],
    ['VIDEO/QuickTime', 'video'],
    ['audio/webm;codecs=opus', 'audio'],
    ['application/pdf', 'pdf'],
    ['application/octet-stream', null],
    ['', null],
  ])('maps "%s" to %s', (mime, expectedKind) => {
    expect(getFileKind(mime)).toBe(expectedKind);
  });
});

describe('findFileLimitError', () => {
  const SIZE_LIMITS = [
    ['image', 15_728_640, 15],
    ['video', 524_288_000, 500],
    ['audio', 20_971_520, 20],
    ['pdf', 20_971_520, 20],
  ];

  it.each(SIZE_LIMITS)('accepts kind %s at %i bytes', (kind, size_bytes) => {
    expect(findFileLimitError({ kind, size_bytes })).toBeNull();
  });

  it.each(SIZE_LIMITS)('refuses kind %s above %i bytes', (kind, maxSizeBytes, max_size_mb) => {
    expect(findFileLimitError({ kind, size_bytes: maxSizeBytes + 1 })).toMatchObject({
      code: 'FILE_TOO_LARGE',
      details: { kind, max_size_mb },
    });
  });

  it.each([
    ['video', 600_499],
    ['audio', 180_499],
  ])('accepts kind %s at %i ms', (kind, duration_ms) => {
    expect(findFileLimitError({ kind, duration_ms })).toBeNull();
  });

  it.each([
    ['video', 600_500, 10],
    ['audio', 180_500, 3],
  ])('refuses kind %s at %i ms', (kind, duration_ms, max_duration_minutes) => {
    expect(findFileLimitError({ kind, duration_ms })).toMatchObject({
      code: 'FILE_TOO_LONG',
      details: { kind, max_duration_minutes },
    });
  });
});
