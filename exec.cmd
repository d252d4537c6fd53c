@rem The npm scripts that serve begin with "exec", so that a POSIX shell steps aside and signals reach the server.
@rem Windows has no such command, and finds this file instead.
@%*
