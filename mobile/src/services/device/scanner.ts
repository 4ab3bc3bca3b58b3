/** A phone has its decoder built in. */
export async function prepareScanner(): Promise<void> {}
