"""Import every domain's models, so that `Base.metadata` describes the whole schema."""

import importlib
from pathlib import Path

from readback.database import Base

__all__ = ["Base"]

for models_path in sorted(Path(__file__).parent.glob("*/models.py")):
    importlib.import_module(f"readback.{models_path.parent.name}.models")
