"""Cuts each Part's own PDF out of the book."""

from collections.abc import Iterable, Sequence
from io import BytesIO
from pathlib import Path

import pikepdf

from readback.ingestion.parsing.book import BookError, ParsedPart

ObjectId = tuple[int, int]


def write_part_files(path: Path, parts: Sequence[ParsedPart], output_paths: Sequence[Path]) -> None:
    """Write each Part of the book at `path` to its output path, with its outline and its inner links."""
    try:
        with pikepdf.open(path) as book:
            outline_items = book.open_outline().root
            for part, output_path in zip(parts, output_paths, strict=True):
                _write_part_file(book, outline_items, part, output_path)
    except pikepdf.PdfError as error:
        raise BookError("The PDF is damaged and cannot be split into Parts. Download it again.") from error


def _write_part_file(
    book: pikepdf.Pdf, outline_items: list[pikepdf.OutlineItem], part: ParsedPart, output_path: Path
) -> None:
    book_pages = book.pages[part.first_page - 1 : part.last_page]
    with pikepdf.new() as output:
        output.pages.extend(book_pages)
        pages_by_id = {
            book_page.obj.objgen: page.obj for book_page, page in zip(book_pages, output.pages, strict=True)
        }
        page_ids = {page.objgen for page in pages_by_id.values()}
        for page in pages_by_id.values():
            if "/Annots" in page:
                page.Annots = pikepdf.Array(
                    annotation
                    for annotation in page.Annots.as_list()
                    if not _is_broken_link(annotation, page_ids)
                )
        with output.open_outline() as outline:
            outline.root.extend(_copy_outline(outline_items, pages_by_id))
        output.docinfo["/Title"] = f"{part.code}: {part.title}"
        # qpdf aborts the process when a write fails, as on a full disk, so it writes to memory only.
        buffer = BytesIO()
        output.save(buffer, object_stream_mode=pikepdf.ObjectStreamMode.generate, deterministic_id=True)
    output_path.write_bytes(buffer.getbuffer())


def _is_broken_link(annotation: pikepdf.Object, page_ids: set[ObjectId]) -> bool:
    """Return whether `annotation` leads to a page of another Part."""
    if not isinstance(annotation, pikepdf.Dictionary):
        return True
    destination = _get_destination(annotation.get("/Dest"), annotation.get("/A"))
    return destination is not None and _get_page_id(destination) not in page_ids


def _get_destination(destination: object, action: pikepdf.Object | None) -> object:
    return action.get("/D") if isinstance(action, pikepdf.Dictionary) else destination


def _get_page_id(destination: object) -> ObjectId | None:
    page = destination[0] if isinstance(destination, pikepdf.Array) and len(destination) else None
    return page.objgen if isinstance(page, pikepdf.Dictionary) else None


def _copy_outline(
    items: Iterable[pikepdf.OutlineItem], pages_by_id: dict[ObjectId, pikepdf.Dictionary]
) -> list[pikepdf.OutlineItem]:
    """Copy the items that lead into the Part. The children of any other item move up a level."""
    copies = []
    for item in items:
        children = _copy_outline(item.children, pages_by_id)
        destination = _get_destination(item.destination, item.action)
        page_id = _get_page_id(destination)
        if page_id in pages_by_id and isinstance(destination, pikepdf.Array):
            view = list(destination.as_list())[1:]
            copy = pikepdf.OutlineItem(item.title, pikepdf.Array([pages_by_id[page_id], *view]))
            copy.children.extend(children)
            copies.append(copy)
        else:
            copies.extend(children)
    return copies
