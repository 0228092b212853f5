/** A notice as expo-notifications hands it over. */
export function asNotification({ title, body, subject }) {
  return { request: { content: { title, body, data: subject } } };
}
