/** Clear for speech, and the longest recording comes to about 7 MB. */
export const voiceQuality = { bitRate: 64_000, numberOfChannels: 1 } as const;
