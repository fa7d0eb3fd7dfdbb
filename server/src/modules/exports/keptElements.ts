import { DEFAULT_RADIUS_M_BY_WAYPOINT_TYPE, type OpenRallyElement } from '@dustbook/core/openrally';

interface ElementType {
  names: string[];
  text: RegExp;
  /** Replaces a text that does not match. */
  fallbackText: string;
  attributes: Record<string, RegExp>;
}

const ANY_TEXT = /^/;
const POSITIVE_INTEGER = /^[1-9]\d{0,8}$/;

/** The elements of OpenRally 1.0.3 that a row can keep, by their type in openrally.xsd. */
const ELEMENT_TYPES: ElementType[] = [
  {
    names: [
      ...DEFAULT_RADIUS_M_BY_WAYPOINT_TYPE.keys(),
      'dss',
      'ass',
      'dz',
      'fz',
      'fn',
      'dt',
      'ft',
    ],
    text: ANY_TEXT,
    fallbackText: '',
    attributes: { name: ANY_TEXT, open: POSITIVE_INTEGER, clear: POSITIVE_INTEGER },
  },
  {
    names: ['timecontrol'],
    text: ANY_TEXT,
    fallbackText: '',
    attributes: { allowed: /^-?\d{1,9}$/ },
  },
  { names: ['stop'], text: /^\d{0,9}$/, fallbackText: '', attributes: {} },
  { names: ['neutralization'], text: /^\d{1,9}$/, fallbackText: '0', attributes: {} },
  { names: ['reset'], text: /^\d{1,9}(\.\d{1,9})?$/, fallbackText: '', attributes: {} },
  {
    names: [
      'fuel',
      'show_coordinates',
      'medical',
      'helicopter',
      'police',
      'fire',
      'spectators',
      'media',
    ],
    text: /^$/,
    fallbackText: '',
    attributes: {},
  },
];

/** Returns `element` without the values that the schema forbids, or nothing when it is unknown. */
export function conformToSchema(element: OpenRallyElement): OpenRallyElement[] {
  const { name, text } = element;
  if (name === 'speed') return POSITIVE_INTEGER.test(text) ? [{ name, text, attributes: {} }] : [];
  const type = ELEMENT_TYPES.find(({ names }) => names.includes(name));
  if (!type) return [];
  const attributeEntries = Object.entries(element.attributes).filter(
    ([key, value]) => Object.hasOwn(type.attributes, key) && type.attributes[key].test(value)
  );
  return [
    {
      name,
      text: type.text.test(text) ? text : type.fallbackText,
      attributes: Object.fromEntries(attributeEntries),
    },
  ];
}
