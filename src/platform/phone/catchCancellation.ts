/** Resolves to null if `request` rejects with an error whose `code` is `cancellationCode`. */
export async function catchCancellation<Result>(
  request: Promise<Result>,
  cancellationCode: string,
): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if ((error as { code?: unknown }).code === cancellationCode) {
      return null;
    }
    throw error;
  }
}
