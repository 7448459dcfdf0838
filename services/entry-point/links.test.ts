import { commandForPath } from './links';

const capture = { kind: 'capture' };
const propose = (text) => ({ kind: 'propose', text });

test.each([
  ['/capture', capture],
  ['//capture/', capture],
  ['///Capture?from=shortcut', capture],
  ['/add?text=milk%2C%20the%202%25%20one', propose('milk, the 2% one')],
  ['//add?text=oat+milk&from=notes#top', propose('oat milk')],
  ['/add?text=jalape%C3%B1os%0Amac%20%26%20cheese', propose('jalapeños\nmac & cheese')],
  ['/add?text=2% milk', propose('2% milk')],
  ['/add?text=%20', capture],
  ['/add', capture],
  ['/', null],
  ['/address', null],
  ['/capture/more', null],
  ['//join?link=https%3A%2F%2Flists.example%2Fadd%3Ftext%3Dmilk', null],
])('%s', (path, command) => expect(commandForPath(path)).toEqual(command));
