import { union, without } from 'es-toolkit';
import { create } from 'zustand';

type StorageStatus = {
  /** Keys whose stored value could not be read at launch. */
  unreadableKeys: string[];
  /** Keys whose latest write failed, so their state exists only in memory. */
  unsavedKeys: string[];
};

export const useStorageStatus = create<StorageStatus>(() => ({
  unreadableKeys: [],
  unsavedKeys: [],
}));

export function reportUnreadableValue(key: string): void {
  useStorageStatus.setState(({ unreadableKeys }) => ({
    unreadableKeys: union(unreadableKeys, [key]),
  }));
}

export function reportFailedWrite(key: string): void {
  useStorageStatus.setState(({ unsavedKeys }) => ({ unsavedKeys: union(unsavedKeys, [key]) }));
}

export function reportSuccessfulWrite(key: string): void {
  const { unsavedKeys } = useStorageStatus.getState();
  if (unsavedKeys.includes(key)) {
    useStorageStatus.setState({ unsavedKeys: without(unsavedKeys, key) });
  }
}

export function dismissStorageProblems(): void {
  useStorageStatus.setState(useStorageStatus.getInitialState());
}
