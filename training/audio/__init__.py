"""Synthetic piano audio, and the transcription and microphone networks trained on it."""
