import { createContext } from 'react';
import { useStore } from 'zustand';
import type { CollectionName, RecordTypes } from '@/src/lib/data/collections';
import type { UserData, UserDataState } from '@/src/lib/data/user-data';
import { useRequiredContext } from './use-required-context';

export const UserDataContext = createContext<UserData | null>(null);

export function useUserData(): UserData {
  return useRequiredContext(UserDataContext, 'UserDataContext');
}

export function useUserDataState<Value>(select: (state: UserDataState) => Value): Value {
  return useStore(useUserData().store, select);
}

export function useCollection<Name extends CollectionName>(name: Name): RecordTypes[Name][] {
  return useUserDataState((state) => state.collections[name]);
}
