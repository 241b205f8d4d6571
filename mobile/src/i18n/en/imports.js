export default {
  'refusal.gedcomCutShort':
    'This file stops before its end, so part of the tree is missing. Export or download it again.',
  'refusal.gedcomDamagedZip':
    'This zipped file is damaged and cannot be opened. Export or download it again.',
  'refusal.gedcomNobodyFound': 'There are no people in this file. Check that you exported the whole tree.',
  'refusal.gedcomNotGedcom':
    'This is not a GEDCOM file. In your family tree program, choose Export, then GEDCOM (.ged or .gdz).',
  'refusal.gedcomNotInZip': 'There is no GEDCOM (.ged) file inside this zipped file.',
  'refusal.gedcomSeveralInZip': 'This zipped file holds {{count}} trees. Unzip it and choose one of them.',
  'refusal.gedcomTooLarge':
    'This file comes to more than {{megabytes}} MB. Export it again without photos, or one branch at a time.',
  'refusal.gedcomTooManyLinks':
    'This file has more than {{limit, number}} family links. Export one branch of the tree instead.',
  'refusal.gedcomTooManyPeople':
    'This file has more than {{limit, number}} people. Export one branch of the tree instead.',
  'refusal.gedcomUnknownCodePage': 'We do not know that alphabet. Choose one from the list.',
  'refusal.groupCutShort': 'This file is damaged or stops before its end. Export or download it again.',
  'refusal.groupDamagedZip': 'This zipped file is damaged and cannot be opened. Export the chat again.',
  'refusal.groupHtmlExport':
    'This chat was saved as a web page. Export it again, and choose JSON as the format.',
  'refusal.groupNobodyFound': 'We found no names or numbers in this.',
  'refusal.groupNotInZip':
    'There is no chat or contact list inside this file. If it is a spreadsheet, save it as CSV UTF-8 first.',
  'refusal.groupNotUtf8':
    'Some letters in this file cannot be read. Save it again as UTF-8 (in a spreadsheet, “CSV UTF-8”).',
  'refusal.groupSeveralChats': 'This file holds several chats. Choose your family’s.',
  'refusal.groupTooLarge':
    'This file comes to more than {{megabytes}} MB. Export the chat again without media.',
  'refusal.groupTooManyPeople':
    'This list has more than {{limit, number}} people. Export only your family’s group or contacts.',
  'refusal.groupUnclosedQuote':
    'Row {{row}} opens a quotation mark and never closes it. Correct it and try again.',
  'refusal.groupUnreadable':
    'We cannot read this as a list of people. Use a WhatsApp, Telegram or Messenger export, a contacts file (.vcf or .csv), or one name and number on each line.',
};
