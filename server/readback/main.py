"""The production API: `uvicorn --factory readback.main:create_production_app`."""

from fastapi import FastAPI

from readback.accounts.mailer import SmtpMailer, SmtpSettings
from readback.app import Adapters, create_app
from readback.jobs import CeleryJobQueue
from readback.settings import ApiSettings


def create_production_app() -> FastAPI:
    settings = ApiSettings()
    adapters = Adapters(mailer=SmtpMailer(SmtpSettings()), job_queue=CeleryJobQueue(settings.redis_url))
    return create_app(settings, adapters)
