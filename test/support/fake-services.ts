import { randomUUID } from 'node:crypto';
import { createFakeTranslatorApi, type FakeApiMode } from '@/dev/fakes/fake-translator-api';
import { MemoryKeyValueStore } from '@/dev/fakes/memory-key-value-store';
import type { Collections } from '@/src/lib/data/collections';
import { createFakeMediaServices } from './fake-media';

function createFakeConnectivity() {
  const listeners = new Set<() => void>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(value: boolean) {
      isOnline = value;
      listeners.forEach((listener) => listener());
    },
  };
}

export function createPickedFile(content: string | Uint8Array) {
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  return { byteLength: bytes.length, readBytes: jest.fn(async () => bytes), dispose: jest.fn() };
}

/** Services whose methods are Jest mocks. `apiMode` selects the fake API's behaviour. */
export function createFakeServices(collections: Partial<Collections> = {}) {
  const services = {
    apiMode: 'success' as FakeApiMode,
    translatorApi: createFakeTranslatorApi(() => services.apiMode),
    keyValueStore: new MemoryKeyValueStore(collections),
    connectivity: createFakeConnectivity(),
    clipboard: { readText: jest.fn(async () => ''), writeText: jest.fn(async () => {}) },
    haptics: { playImpact: jest.fn(), playNotification: jest.fn() },
    textSharer: { shareText: jest.fn(async () => {}) },
    speechSynthesizer: {
      maxInputLength: 4000,
      listVoices: jest.fn(async () => [{ identifier: 'en-in-x-ene-local', language: 'en-IN' }]),
      speak: jest.fn(async () => {}),
      stop: jest.fn(async () => {}),
    },
    backupFiles: { shareFile: jest.fn(async () => {}), pickFile: jest.fn(async () => null) },
    ...createFakeMediaServices(),
    clock: { getCurrentTime: () => new Date() },
    createId: () => randomUUID(),
  };
  for (const method of Object.keys(services.translatorApi))
    jest.spyOn(services.translatorApi, method);
  return services;
}
