// A browser cannot schedule ahead, so every reminder is shown from the server's record.

export const claimReminder = async () => true;

export async function scheduleReminders() {}
