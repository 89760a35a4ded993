from concurrent.futures import ThreadPoolExecutor


def run_concurrently(*functions):
    """Call each function in its own thread and return the results in order."""
    with ThreadPoolExecutor(len(functions)) as executor:
        futures = [executor.submit(function) for function in functions]
        return [future.result() for future in futures]
