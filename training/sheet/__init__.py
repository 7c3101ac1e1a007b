"""Synthetic data and training for the two sheet-music networks."""
