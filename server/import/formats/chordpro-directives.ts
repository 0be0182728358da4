const TYPICAL_DIRECTIVE = /^[ \t]{0,8}\{ ?(?:(?:title|t|key|c|comment) ?[: ]|so[cv]\b|start_of_)/im;
/** The name, an optional selector such as "-guitar" or "-guitar!", and the value. */
const DIRECTIVE = /^\s*(\w*)(-\w+!?)?[\s:]*(.*)$/s;

const NAME_BY_ALIAS = new Map(
  Object.entries({
    t: 'title',
    ns: 'new_song',
    c: 'comment',
    ci: 'comment',
    cb: 'comment',
    comment_italic: 'comment',
    comment_box: 'comment',
    highlight: 'comment',
    soc: 'start_of_chorus',
    sov: 'start_of_verse',
    sob: 'start_of_bridge',
    sot: 'start_of_tab',
    sog: 'start_of_grid',
    eoc: 'end_of_chorus',
    eov: 'end_of_verse',
    eob: 'end_of_bridge',
    eot: 'end_of_tab',
    eog: 'end_of_grid',
  })
);

export interface Directive {
  name: string;
  value: string;
  /** False for a directive that is meant only for a certain instrument or user. */
  isSelected: boolean;
}

export function parseDirective(content: string): Directive {
  const [, writtenName = '', selector, value = ''] = DIRECTIVE.exec(content) ?? [];
  const name = writtenName.toLowerCase();
  return {
    name: NAME_BY_ALIAS.get(name) ?? name,
    value: value.trim().replace(/^(?:label=)?"([^"]*)"$/, '$1'),
    isSelected: !selector || selector.endsWith('!'),
  };
}

export function isChordPro(text: string): boolean {
  return TYPICAL_DIRECTIVE.test(text);
}
