"""Writes an index to a directory, and maps it back into memory."""

import mmap
import os
import pickle
from pathlib import Path

from readback.retrieval.index import Index

STRUCTURE_FILE_NAME = "structure.pickle"
ARRAYS_FILE_NAME = "arrays.bin"
ARRAY_ALIGNMENT = 64


def write_index(index: Index, directory: Path) -> None:
    """Create `directory` and flush the index to disk, so that a committed pointer survives a crash."""
    directory.mkdir(parents=True)
    # Pickle protocol 5 hands out the arrays' memory, which is stored apart so that it can be mapped.
    buffers: list[pickle.PickleBuffer] = []
    structure = pickle.dumps(index, protocol=5, buffer_callback=buffers.append)
    ranges = []
    with (directory / ARRAYS_FILE_NAME).open("wb") as file:
        for buffer in buffers:
            start = file.tell()
            ranges.append(slice(start, start + file.write(buffer.raw())))
            file.write(bytes(ARRAY_ALIGNMENT - file.tell() % ARRAY_ALIGNMENT))
        file.flush()
        os.fsync(file)
    with (directory / STRUCTURE_FILE_NAME).open("wb") as file:
        pickle.dump((structure, ranges), file)
        file.flush()
        os.fsync(file)


def read_index(directory: Path) -> Index:
    """Map the index. It stays usable after `directory` is deleted."""
    structure, ranges = pickle.loads((directory / STRUCTURE_FILE_NAME).read_bytes())
    with (directory / ARRAYS_FILE_NAME).open("rb") as file:
        memory = memoryview(mmap.mmap(file.fileno(), 0, access=mmap.ACCESS_READ))
    index: Index = pickle.loads(structure, buffers=[memory[byte_range] for byte_range in ranges])
    return index
