const KEY = 'installId';

/** In a browser the library answers "unknown" for everyone, which would give all visitors one account. */
export async function getUniqueId(): Promise<string> {
  const random = Array.from(crypto.getRandomValues(new Uint32Array(4)), (part) =>
    part.toString(16).padStart(8, '0'),
  );
  const id = localStorage.getItem(KEY) ?? random.join('');
  localStorage.setItem(KEY, id);
  return id;
}
