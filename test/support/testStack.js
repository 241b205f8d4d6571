// Imported first, so that every later import sees the tests' own ports.
process.env.PORCHLIGHT_STACK ??= 'test';
