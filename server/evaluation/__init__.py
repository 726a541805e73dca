"""Trains and measures the retrieval model."""
