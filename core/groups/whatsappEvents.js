// WhatsApp's system lines in English, Spanish and German. `actor` is in the group; `joined` and `gone` are
// lists of people; `title` is the group's name; `from` and `to` are an old number and a new one.
const PARTS = {
  ACTOR: '(?<actor>[^:]{1,100}?)',
  JOINED: '(?<joined>[^:]+?)',
  GONE: '(?<gone>[^:]+?)',
  TITLE: '["“„«](?<title>.{1,200})["”“»]',
  OLD: '["“„«].{0,200}?["”“»]',
  FROM: '(?<from>\\+[\\d ()-]{6,30})',
  TO: '(?<to>\\+[\\d ()-]{6,30})',
};

const ENGLISH = [
  'ACTOR created (?:the )?group TITLE',
  'ACTOR changed the (?:subject|group name) (?:from OLD )?to TITLE',
  'FROM changed (?:their (?:phone )?number )?to TO',
  'ACTOR changed from FROM to TO',
  'ACTOR (?:created this group|changed their phone number|(?:changed|deleted) (?:this group|the group)).*',
  'JOINED joined(?: (?:using|via|from|the group).*)?',
  'JOINED (?:was|were) added',
  'GONE (?:was|were) removed',
  'ACTOR added JOINED(?: to the group)?',
  'ACTOR removed GONE(?: from the group)?',
  'GONE left(?: the group)?',
];

const SPANISH = [
  '(?:Creaste|ACTOR (?:creó|ha creado)) el grupo TITLE',
  '(?:Cambiaste|ACTOR cambió) el (?:asunto|nombre del grupo) (?:de OLD )?a TITLE',
  'FROM cambió (?:su número )?al? TO',
  'ACTOR cambió del? FROM al? TO',
  'ACTOR (?:creó este grupo|cambió (?:su número|de número|el [ií]cono|la descripción|la imagen)).*',
  'JOINED se (?:unió|unieron|ha unido)(?: .*)?',
  'Se te (?:añadió|eliminó).*',
  'ACTOR te (?:añadió|agregó|ha añadido|eliminó)(?: (?:al|del) grupo)?',
  '(?:Añadiste|Agregaste|Se (?:añadió|añadieron)|ACTOR (?:añadió|agregó|ha añadido)) a JOINED(?: al grupo)?',
  '(?:Eliminaste|Se eliminó|ACTOR (?:eliminó|ha eliminado)) a GONE(?: del grupo)?',
  'GONE (?:salió|ha salido|abandonó)(?: d?el grupo)?',
];

const GERMAN = [
  'ACTOR has?t die Gruppe TITLE erstellt',
  'ACTOR has?t den (?:Betreff|Gruppennamen) (?:von OLD )?(?:zu|in) TITLE geändert',
  'FROM hat zu TO gewechselt',
  'ACTOR hat von FROM zu TO gewechselt',
  'ACTOR hat (?:diese Gruppe|eine neue Telefonnummer|\\S+ Telefonnummer|das Gruppenbild|die Gruppenbeschreibung).*',
  'JOINED (?:ist|bist|sind) (?:.{1,100} )?beigetreten',
  'JOINED wurde(?:n|st)? hinzugefügt',
  'GONE wurde(?:n|st)? entfernt',
  'GONE (?:has?t|haben) die Gruppe verlassen',
  'ACTOR has?t JOINED(?: zur Gruppe)? hinzugefügt',
  'ACTOR has?t GONE(?: aus der Gruppe)? entfernt',
];

const compile = (sentences, separator) =>
  sentences.map((sentence) => ({
    pattern: new RegExp(`^${sentence.replace(/\b[A-Z]{2,}\b/g, (part) => PARTS[part])}$`),
    separator,
  }));

const EVENTS = [
  ...compile(ENGLISH, /(,? and |, )/),
  ...compile(SPANISH, /( y | e (?=[IÍH])|, )/),
  ...compile(GERMAN, /( und |, )/),
];

// Room for a full group added at once.
const LONGEST_EVENT = 40_000;

/** What a system line says, with the `separator` of its language's lists, or null. */
export function readEvent(text) {
  if (text.length > LONGEST_EVENT) return null;
  // The closing stop goes, unless it belongs to a name such as "Sam Jr." or "Ana P."
  const sentence = text.replace(/\. (?:Tap|Toca|Pulsa|Tippe)\b.*$|(?<! (?:[JS]r|\p{Lu}))\.$/u, '');
  for (const { pattern, separator } of EVENTS) {
    const match = pattern.exec(sentence);
    if (match) return { ...match.groups, separator };
  }
  return null;
}
