"""The meter network: which pulses are downbeats, and how many pulses form a bar."""
