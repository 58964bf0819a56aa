//! The command line of the server.

use std::process::ExitCode;

use bookbag_server::config::Config;
use bookbag_server::{billing, http, server};
use clap::Parser;
use tracing_subscriber::EnvFilter;

#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

#[derive(Parser)]
#[command(version, about)]
enum Command {
    /// Migrate the database, then serve until SIGINT or SIGTERM.
    Serve(Box<Config>),
    /// Grant a household a subscription without a purchase, or end such a grant.
    SetSubscription(billing::Grant),
    /// Print the OpenAPI document.
    Openapi,
}

#[tokio::main]
async fn main() -> ExitCode {
    match run_command(Command::parse()).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

async fn run_command(command: Command) -> anyhow::Result<()> {
    match command {
        Command::Serve(config) => {
            tracing_subscriber::fmt()
                .json()
                .with_env_filter(EnvFilter::try_new(&config.log_filter)?)
                .init();
            server::serve(*config).await
        }
        Command::SetSubscription(grant) => {
            println!("{}", billing::apply_grant(grant, chrono::Utc::now()).await?);
            Ok(())
        }
        Command::Openapi => {
            println!("{}", http::build_openapi().to_pretty_json()?);
            Ok(())
        }
    }
}
