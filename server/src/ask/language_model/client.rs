//! A client for a chat-completions endpoint, as llama.cpp's server, vLLM and Ollama provide.

use std::time::Duration;

use anyhow::{Context, ensure};
use clap::Args;
use serde::Deserialize;
use serde::de::DeserializeOwned;
use serde_json::{Value, json};
use url::Url;

const MAX_RESPONSE_BYTES: usize = 256 * 1024;
const MAX_TOKEN_COUNT: u32 = 1000;

#[derive(Clone, Args)]
pub struct LanguageModelConfig {
    /// A chat-completions endpoint of your own: http://host:port/v1/chat/completions. It is sent letters' text.
    #[arg(long, env, hide_env_values = true)]
    pub language_model_url: Option<Url>,

    /// The `model` of each request. vLLM and Ollama require the name of one that they serve.
    #[arg(long, env, default_value = "default")]
    pub language_model_name: String,

    /// Sent as a bearer token, if the endpoint requires one.
    #[arg(long, env, hide_env_values = true)]
    pub language_model_api_key: Option<String>,

    /// How long to wait for a completion. The app gives up on a question after 15 seconds.
    #[arg(long, env, default_value_t = 10_000)]
    pub language_model_timeout_ms: u64,
}

pub struct LanguageModel {
    client: reqwest::Client,
    url: Url,
    name: String,
    api_key: Option<String>,
}

#[derive(Deserialize)]
struct Completion {
    choices: Vec<Choice>,
}

#[derive(Deserialize)]
struct Choice {
    message: Message,
}

#[derive(Deserialize)]
struct Message {
    content: String,
}

impl LanguageModel {
    /// `None` unless `LANGUAGE_MODEL_URL` is set.
    pub fn from_config(config: &LanguageModelConfig) -> anyhow::Result<Option<Self>> {
        let Some(url) = config.language_model_url.clone() else {
            return Ok(None);
        };
        ensure!(
            matches!(url.scheme(), "http" | "https"),
            "LANGUAGE_MODEL_URL must start with http:// or https://"
        );
        // Letters go to this address only: through no proxy, and after no redirect.
        let client = reqwest::Client::builder()
            .no_proxy()
            .redirect(reqwest::redirect::Policy::none())
            .timeout(Duration::from_millis(config.language_model_timeout_ms))
            .build()?;
        let (name, api_key) = (
            config.language_model_name.clone(),
            config.language_model_api_key.clone(),
        );
        Ok(Some(Self {
            client,
            url,
            name,
            api_key,
        }))
    }

    /// Returns the model's reply to `input`, or `None` after logging a timeout, an error or bad JSON.
    pub(super) async fn complete<Reply: DeserializeOwned>(
        &self,
        instructions: &str,
        input: Value,
    ) -> Option<Reply> {
        let result = self.request_completion(instructions, input).await;
        result
            .inspect_err(|error| {
                tracing::warn!(
                    error = format!("{error:#}"),
                    "language model request failed"
                )
            })
            .ok()
    }

    async fn request_completion<Reply: DeserializeOwned>(
        &self,
        instructions: &str,
        input: Value,
    ) -> anyhow::Result<Reply> {
        let mut request = self.client.post(self.url.clone()).json(&json!({
            "model": self.name,
            "temperature": 0,
            "max_tokens": MAX_TOKEN_COUNT,
            "response_format": { "type": "json_object" },
            "messages": [
                { "role": "system", "content": instructions },
                { "role": "user", "content": input.to_string() },
            ],
        }));
        if let Some(api_key) = &self.api_key {
            request = request.bearer_auth(api_key);
        }
        let response = request
            .send()
            .await
            .and_then(reqwest::Response::error_for_status);
        let mut response = response.map_err(reqwest::Error::without_url)?;
        let mut body = Vec::new();
        while let Some(chunk) = response
            .chunk()
            .await
            .map_err(reqwest::Error::without_url)?
        {
            body.extend(chunk);
            ensure!(
                body.len() <= MAX_RESPONSE_BYTES,
                "the response exceeds {MAX_RESPONSE_BYTES} bytes"
            );
        }
        // A parse error may quote the text, so it is not passed on to the log.
        let completion: Completion = serde_json::from_slice(&body)
            .ok()
            .context("the response is not a chat completion")?;
        let choice = completion
            .choices
            .first()
            .context("the response has no choices")?;
        serde_json::from_str(&choice.message.content)
            .ok()
            .context("the completion is not the requested JSON")
    }
}
