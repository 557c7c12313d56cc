from app.production import run_server

if __name__ == "__main__":
    run_server()
