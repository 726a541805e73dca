MEGABYTE = 1024 * 1024

# The largest known book, Air Operations, has 27 MB.
MAX_BOOK_BYTES = 100 * MEGABYTE
MAX_HISTORY_BYTES = 10 * MEGABYTE
