interface NamedElement {
  $: { 'android:name': string };
}

/** Replaces elements by `android:name`, so that a repeated prebuild adds no duplicates. */
export function mergeManifestElements<Element extends NamedElement>(
  existingElements: Element[] | undefined,
  newElements: Element[],
): Element[] {
  const elements = [...(existingElements ?? []), ...newElements];
  return [...new Map(elements.map((element) => [element.$['android:name'], element])).values()];
}
