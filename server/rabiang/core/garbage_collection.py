import gc

# With thousands of open sockets or imported rows, the default of 700 makes the collector traverse
# them again and again, and pause for whole seconds.
GC_ALLOCATION_THRESHOLD = 50_000


def configure_garbage_collector() -> None:
    """Call after start-up, so that a full collection skips the objects made until then."""
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
