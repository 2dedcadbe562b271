export * from '@companion/moderation/image-prompt-rules';
