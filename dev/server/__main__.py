import argparse
import logging

import structlog

from dev.server import commands

parser = argparse.ArgumentParser(prog="python -m dev.server")
subparsers = parser.add_subparsers(dest="command", required=True)
subparsers.add_parser("prepare", help="create and migrate the database, and load the demo data")
subparsers.add_parser("worker", help="run the Celery worker")
api_parser = subparsers.add_parser("api", help="run the API")
api_parser.add_argument("--port", type=int, default=8000)
temporary_parser = subparsers.add_parser("temporary", help="run the API on a throwaway database")
temporary_parser.add_argument("--port", type=int, required=True)
temporary_parser.add_argument("--demo", action="store_true", help="load the demo data")
arguments = parser.parse_args()

structlog.configure(wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING))

match arguments.command:
    case "prepare":
        commands.prepare_database()
    case "worker":
        commands.start_worker()
    case "api":
        commands.start_api(arguments.port)
    case "temporary":
        commands.start_temporary_api(arguments.port, with_demo_data=arguments.demo)
