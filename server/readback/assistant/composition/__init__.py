from readback.assistant.composition.composer import AnswerComposer, ComposedAnswer, QuoteComposer

__all__ = ["AnswerComposer", "ComposedAnswer", "QuoteComposer"]
