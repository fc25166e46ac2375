/** The group makes `split` keep the addresses. Final punctuation belongs to the sentence. */
const WEB_ADDRESS_PATTERN = /(https?:\/\/\S*[^\s.,;:!?)])/;

/** Splits `text` into its plain parts and the result of `renderLink` for each web address. */
export function linkWebAddresses<Link>(
  text: string,
  renderLink: (url: string) => Link,
): (string | Link)[] {
  return text
    .split(WEB_ADDRESS_PATTERN)
    .map((part, index) => (index % 2 === 0 ? part : renderLink(part)));
}
