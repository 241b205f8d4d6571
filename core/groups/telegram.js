import * as z from 'zod';
import { refuseUnless } from '../refusal.js';
import { refuseIfTooMany } from './limits.js';

const Name = z.string().nullish();
const Id = z.union([z.string(), z.number()]).transform(String).nullish();
const Message = z.object({
  from: Name,
  from_id: Id,
  actor: Name,
  actor_id: Id,
  action: Name,
  members: z.array(Name).default([]),
});
const Chat = z.object({ id: Id, name: Name, type: z.string(), messages: z.array(Message) });

/** One chat's export or a whole account's, as the chats to choose from. */
export const TelegramExport = z.union([
  Chat.transform((chat) => [chat]),
  z
    .object({ chats: z.object({ list: z.array(Chat) }) })
    .transform(({ chats }) => chats.list.filter(({ type }) => type.includes('group'))),
]);

/** Senders have ids, but those added or removed have only names. A name waits for its id. */
function replay(messages) {
  const present = [];
  const byId = new Map();

  function see(id, name) {
    // A deleted account has no name, and a channel is no person.
    if (!name || !id || /^(channel|chat)/.test(id)) return null;
    if (!byId.has(id)) {
      const waiting = present.find((person) => !person.id && person.name === name);
      if (!waiting) present.push({});
      byId.set(id, waiting ?? present.at(-1));
    }
    return Object.assign(byId.get(id), { id, name });
  }

  function remove(name, actor) {
    const at = present.findIndex((person) =>
      actor?.name === name ? person === actor : person.name === name,
    );
    if (at !== -1) byId.delete(present.splice(at, 1)[0].id);
  }

  for (const message of messages) {
    const actor = see(message.from_id ?? message.actor_id, message.from ?? message.actor);
    const names = message.members.filter(Boolean);
    if (message.action === 'remove_members') names.forEach((name) => remove(name, actor));
    if (message.action === 'create_group' || message.action === 'invite_members') {
      const self = names.indexOf(actor?.name);
      names.forEach((name, index) => index !== self && present.push({ name }));
    }
    refuseIfTooMany(present.length);
  }
  return present;
}

export function readTelegram(chats, chatId) {
  refuseUnless(chats.length, 'groupNobodyFound');
  const chat = chats.length === 1 ? chats[0] : chats.find(({ id }) => chatId && id === chatId);
  refuseUnless(chat, 'groupSeveralChats', { chats: chats.map(({ id, name }) => ({ id, name })) });
  return { source: 'telegram', groupName: chat.name, people: replay(chat.messages) };
}
