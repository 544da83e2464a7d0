"""Creates or drops the database in DATABASE_URL: `python -m dev.database create|drop`."""

import os
import sys

import psycopg
import redis
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

DATABASE_URL = os.environ["DATABASE_URL"]
DATABASE_NAME = str(conninfo_to_dict(DATABASE_URL)["dbname"])


def execute_statement(template: sql.SQL) -> None:
    with psycopg.connect(DATABASE_URL, dbname="postgres", autocommit=True) as connection:
        connection.execute(template.format(sql.Identifier(DATABASE_NAME)))


def create_database() -> None:
    try:
        execute_statement(sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0"))
    except psycopg.errors.DuplicateDatabase:
        return
    except psycopg.errors.InsufficientPrivilege:
        sys.exit("The PostgreSQL login may not create databases. Run: ALTER ROLE <login> CREATEDB")
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"Start PostgreSQL, or set DATABASE_URL to its address ({reason}).")


def check_redis() -> None:
    try:
        redis.Redis.from_url(os.environ["REDIS_URL"]).ping()
    except redis.RedisError as error:
        sys.exit(f"Start Redis, or set REDIS_URL to its address ({error})")


if __name__ == "__main__":
    if sys.argv[1] == "drop":
        execute_statement(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)"))
    else:
        check_redis()
        create_database()
