import XmlBuilder from 'fast-xml-builder';

const builder = new XmlBuilder({
  format: true,
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  suppressEmptyNode: true,
});

// Alert text may contain these two noncharacters, which XML cannot represent even when escaped.
const NON_XML_CHARACTER_PATTERN = /[\uFFFE\uFFFF]/g;

/** Properties become elements, or attributes if their name starts with @. Text is escaped. */
export function serializeXml(root: object): string {
  const xml = builder.build({ '?xml': { '@version': '1.0', '@encoding': 'UTF-8' }, ...root });
  return xml.replace(NON_XML_CHARACTER_PATTERN, '\uFFFD');
}
