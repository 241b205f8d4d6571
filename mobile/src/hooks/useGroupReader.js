import { useState } from 'react';
import { readGroupList } from '@porchlight/core/groups';
import { createInviteeRows } from '@porchlight/core/groups/review';
import { refuseUnless } from '@porchlight/core/refusal';
import { deviceRegion } from '../store/entry';
import { newId } from '../utils/ids';
import { useUid } from './useSession';
import useTask from './useTask';

// An archive may exceed the reader's limit because of its media, but the whole file must fit in memory.
const FILE_MEGABYTES_MAX = 1000;

async function readFileBytes(file) {
  refuseUnless(file.size <= FILE_MEGABYTES_MAX * 1e6, 'groupTooLarge', { megabytes: FILE_MEGABYTES_MAX });
  return file.arrayBuffer();
}

/**
 * Reads a group on this device. `run(source, chatId)` takes a browser `File` or pasted text, and calls `onRead` with
 * the fields of a group draft. If the source holds several chats, `chatChoice` is `{source, chats}`.
 */
export default function useGroupReader(onRead) {
  const uid = useUid();
  const [chatChoice, setChatChoice] = useState(null);

  async function readSource(source, chatId) {
    const input = typeof source === 'string' ? source : await readFileBytes(source);
    try {
      const { groupName, members } = readGroupList(input, source.name, { region: deviceRegion(), chatId });
      await onRead({ importId: newId(uid), groupName, rows: createInviteeRows(members), pastedText: '' });
    } catch (error) {
      if (error.reason !== 'groupSeveralChats') throw error;
      setChatChoice({ source, chats: error.values.chats });
    }
  }

  return { ...useTask(readSource, { inline: true }), chatChoice, closeChatChoice: () => setChatChoice(null) };
}
