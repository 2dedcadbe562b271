export * from '@companion/moderation/self-harm';
